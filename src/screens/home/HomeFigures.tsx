import type {ReactNode} from 'react';
import type {Currency} from '../../../domain/core/currencies';
import type {Period} from '../../../domain/core/dates';
import {getFigureNames, type FigureName, type HomeFigure} from '../../../domain/home/figures';
import {formatCardMoney} from '../../components/blocks/cardMoney';
import {FigureCards} from '../../components/blocks/Figures';
import {formatNumber, formatPercent} from '../../locales/format';
import {translate, useTranslate, type TranslationKey} from '../../locales/i18n';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useCaller} from '../../store/MemberContext';
import {FIGURE_OPENERS} from './figureOpeners';

interface FigureStyle {
  formatValue: (value: HomeFigure['value'], currency: Currency) => string;
  /** Takes the figure's `detail` as `count` or `amount`. */
  captionKey?: TranslationKey;
}

const BLANK_LINE = '\u00a0';

const BACKLOG_STYLE = {formatValue: formatNumber, captionKey: 'home.captions.late'} as const;

const FIGURE_STYLES: Record<FigureName, FigureStyle> = {
  ordersClosed: {formatValue: formatCardMoney, captionKey: 'analysis.orderCount'},
  toCollect: {formatValue: formatCardMoney, captionKey: 'home.captions.overdue'},
  collected: {formatValue: formatCardMoney, captionKey: 'home.captions.refunded'},
  pipeline: {formatValue: formatCardMoney, captionKey: 'home.captions.opportunities'},
  toShip: BACKLOG_STYLE,
  shipped: {formatValue: formatNumber},
  toOrder: BACKLOG_STYLE,
  openPurchases: BACKLOG_STYLE,
  purchasesPlaced: {formatValue: formatNumber, captionKey: 'home.captions.cancelled'},
  inProduction: BACKLOG_STYLE,
  plansFinished: {formatValue: formatNumber, captionKey: 'home.captions.unitsInStock'},
  reported: {formatValue: formatNumber, captionKey: 'home.captions.batches'},
  earned: {formatValue: formatCardMoney},
  toInspect: {formatValue: formatNumber, captionKey: 'home.captions.batches'},
  passRate: {formatValue: formatPercent, captionKey: 'home.captions.failed'},
};

function formatCaption(
  {name, detail, changePercent}: HomeFigure,
  currency: Currency,
): string | undefined {
  const {captionKey} = FIGURE_STYLES[name];
  const caption =
    captionKey &&
    translate(captionKey, {count: Number(detail), amount: formatCardMoney(detail, currency)});
  const percent = Math.round(Number(changePercent ?? 0));
  return percent === 0
    ? caption
    : translate(percent > 0 ? 'home.changeUp' : 'home.changeDown', {
        caption,
        percent: Math.abs(percent),
      });
}

interface HomeFiguresProps {
  /** Undefined while loading. The cards then show "—", so that the tiles below do not move under a tap. */
  figures: readonly HomeFigure[] | undefined;
  period: Period;
}

export function HomeFigures({figures, period}: HomeFiguresProps): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const {role, company} = useCaller();
  return (
    <FigureCards
      cards={getFigureNames(role).map(name => {
        const {formatValue, captionKey} = FIGURE_STYLES[name];
        const figure = figures?.find(candidate => candidate.name === name);
        return {
          label: t(`home.figures.${name}`),
          value: formatValue(figure?.value ?? null, company.baseCurrency),
          caption: figure ? formatCaption(figure, company.baseCurrency) : captionKey && BLANK_LINE,
          onPress: () => FIGURE_OPENERS[name](navigation, period),
        };
      })}
    />
  );
}
