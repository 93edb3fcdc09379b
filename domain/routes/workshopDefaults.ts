import type {Language} from '../core/languages';
import type {WorkshopSettings} from './records';

// Defect reasons are company data that users edit, so they start in the company's language.
const DEFAULT_DEFECT_REASONS: Record<Language, string[]> = {
  en: ['Out of tolerance', 'Surface damage', 'Crack', 'Assembly fault', 'Material fault', 'Other'],
  zh: ['尺寸超差', '表面损伤', '裂纹', '装配不良', '来料不良', '其他'],
};

const MONDAY_TO_SATURDAY = [1, 2, 3, 4, 5, 6];

export function getDefaultWorkshopSettings(language: Language): WorkshopSettings {
  return {
    workCenters: [],
    workingWeekdays: MONDAY_TO_SATURDAY,
    defectReasons: DEFAULT_DEFECT_REASONS[language],
  };
}
