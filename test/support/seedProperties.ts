import fc from 'fast-check';

fc.configureGlobal({seed: Number(process.env.AXLEPORT_SEED ?? 20270108)});
