import type {ReactNode} from 'react';
import type {SetupStep, SetupStepName} from '../../../domain/home/operations';
import {Icon} from '../../components/base/Icon';
import {ListRow} from '../../components/blocks/ListRow';
import {SectionHeading} from '../../components/blocks/SectionHeading';
import {sizes} from '../../constants/theme';
import {useTranslate} from '../../locales/i18n';
import {useAppNavigation, type AppNavigation} from '../../navigation/useAppNavigation';

const STEP_OPENERS: Record<SetupStepName, (navigation: AppNavigation) => void> = {
  companyDetails: navigation => navigation.push('CompanyProfileForm'),
  products: navigation => navigation.push('Import', {entity: 'products'}),
  colleagues: navigation => navigation.push('People'),
  customer: navigation => navigation.push('CustomerForm', {}),
  quote: navigation => navigation.push('QuoteEditor', {}),
};

export function SetupSteps({steps}: {steps: readonly SetupStep[]}): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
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
