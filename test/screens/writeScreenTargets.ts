// The Admin SDK does not load in React Native's Jest environment, so that suite runs this script as a child process.
import {writeFile} from 'node:fs/promises';
import {loadScreenTargets} from './loadScreenTargets';

const [outputPath] = process.argv.slice(2);

void loadScreenTargets().then(targets => writeFile(outputPath, JSON.stringify(targets)));
