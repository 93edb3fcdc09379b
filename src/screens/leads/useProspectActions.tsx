import type {ReactNode} from 'react';
import type {VersionedInput} from '../../../domain/core/inputs';
import type {FollowUpCollection} from '../../../domain/leads/followUps';
import {useCommand} from '../../api/useCommand';
import type {ButtonProps} from '../../components/base/Button';
import {ReasonSheet} from '../../components/forms/ReasonSheet';
import type {MenuItem} from '../../components/overlays/MenuSheet';
import {useAccess} from '../../hooks/useAccess';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useTranslate} from '../../locales/i18n';
import {FollowUpSheet} from './FollowUpSheet';

/** An action is false when the role or the record's status rules it out. */
export interface ProspectActions {
  followUpButton: ButtonProps | false;
  reopenButton: ButtonProps | false;
  markLostItem: MenuItem | false;
  /** The screen must render these. */
  sheets: ReactNode;
}

interface Prospect extends VersionedInput {
  name: string;
  isOpen: boolean;
  canReopen: boolean;
}

/** The actions that a lead and an opportunity share. */
export function useProspectActions(
  collection: FollowUpCollection,
  {id, version, name, isOpen, canReopen}: Prospect,
): ProspectActions {
  const t = useTranslate();
  const {canCall} = useAccess();
  const followUpSheet = useDisclosure();
  const reasonSheet = useDisclosure();
  const reopen = useCommand(`${collection}.reopen`);
  return {
    followUpButton: isOpen &&
      canCall(`${collection}.addFollowUp`) && {
        variant: 'secondary',
        label: t('leads.addFollowUp'),
        onPress: followUpSheet.open,
      },
    reopenButton: canReopen &&
      canCall(`${collection}.reopen`) && {
        variant: 'secondary',
        label: t('leads.reopen'),
        onPress: () => reopen.run({id, version}),
        ...reopen.buttonProps,
      },
    markLostItem: isOpen &&
      canCall(`${collection}.markLost`) && {
        icon: 'close-circle-outline',
        label: t('leads.markLost'),
        isDestructive: true,
        onPress: reasonSheet.open,
      },
    sheets: (
      <>
        {followUpSheet.isOpen && (
          <FollowUpSheet
            collection={collection}
            id={id}
            name={name}
            onClose={followUpSheet.close}
          />
        )}
        {reasonSheet.isOpen && (
          <ReasonSheet
            operation={`${collection}.markLost`}
            record={{id, version}}
            label={t('leads.markLost')}
            onClose={reasonSheet.close}
          />
        )}
      </>
    ),
  };
}
