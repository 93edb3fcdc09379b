import type {ReactNode} from 'react';
import {
  isSettingUp,
  SETUP_STEP_NAMES,
  type SetupStep,
  type SetupStepName,
} from '../../../domain/home/setupSteps';
import {Icon} from '../../components/base/Icon';
import {ListRow} from '../../components/blocks/ListRow';
import {SectionHeading} from '../../components/blocks/SectionHeading';
import {sizes} from '../../constants/theme';
import {useTranslate} from '../../locales/i18n';
import {useAppNavigation, type AppNavigation} from '../../navigation/useAppNavigation';
import {useCaller} from '../../store/MemberContext';

const STEP_OPENERS: Record<SetupStepName, (navigation: AppNavigation) => void> = {
  companyDetails: navigation => navigation.push('CompanyProfileForm'),
  products: navigation => navigation.push('Import', {entity: 'products'}),
  colleagues: navigation => navigation.push('People'),
  customer: navigation => navigation.push('CustomerForm', {}),
  quote: navigation => navigation.push('QuoteEditor', {}),
};

const UNDONE_STEPS: SetupStep[] = SETUP_STEP_NAMES.map(name => ({name, isDone: false}));

/** Holds its space while `loadedSteps` is undefined, so that the tiles below do not move under a tap. */
export function SetupSteps({
  loadedSteps,
}: {
  loadedSteps: readonly SetupStep[] | undefined;
}): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const caller = useCaller();
  const steps = loadedSteps ?? (isSettingUp(caller, Date.now()) ? UNDONE_STEPS : []);
  if (steps.length === 0) {
    return null;
  }
  const progress = t('home.setup.progress', {
    done: steps.filter(step => step.isDone).length,
    total: steps.length,
  });
  return (
    <>
      <SectionHeading
        icon="flag-checkered"
        title={t('home.setup.title')}
        action={{label: progress}}
      />
      {steps.map(({name, isDone}) => (
        <ListRow
          key={name}
          title={t(`home.setup.${name}.title`)}
          facts={[t(isDone ? 'core.done' : `home.setup.${name}.help`)]}
          leading={
            <Icon
              name={isDone ? 'check-circle' : 'circle-outline'}
              size={sizes.barIcon}
              color={isDone ? 'green' : 'fieldBorder'}
            />
          }
          trailing={<Icon name="chevron-right" color="muted" />}
          onPress={() => STEP_OPENERS[name](navigation)}
        />
      ))}
    </>
  );
}
