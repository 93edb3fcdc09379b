import {without} from 'es-toolkit';
import type {ReactNode} from 'react';
import {getEntryName} from '../../../../domain/company/directory';
import type {OwnedRecord} from '../../../../domain/core/records';
import {useCommand} from '../../../api/useCommand';
import {IconButton} from '../../../components/base/IconButton';
import {Paragraph} from '../../../components/blocks/containers';
import {ListRow} from '../../../components/blocks/ListRow';
import {SectionHeading} from '../../../components/blocks/SectionHeading';
import {OptionPicker} from '../../../components/overlays/OptionPicker';
import {useAccess} from '../../../hooks/useAccess';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useTranslate} from '../../../locales/i18n';
import {useCaller} from '../../../store/MemberContext';

export function OrderTeam({
  order: {id, version, ownerId, sharedWith},
}: {
  order: OwnedRecord;
}): ReactNode {
  const t = useTranslate();
  const {members, teams} = useCaller().company;
  const canEdit = useAccess().canCall('orders.setTeam');
  const setTeam = useCommand('orders.setTeam');
  const picker = useDisclosure();
  const otherMembers = members.filter(member => member.id !== ownerId);

  return (
    <>
      <SectionHeading
        icon="account-group-outline"
        title={t('orders.team.title')}
        action={canEdit && {label: t('orders.team.add'), onPress: picker.open}}
      />
      <ListRow title={getEntryName(members, ownerId)} facts={[t('core.owner')]} />
      {otherMembers
        .filter(member => sharedWith.includes(member.id))
        .map(member => (
          <ListRow
            key={member.id}
            title={member.name}
            facts={[t('orders.team.member'), getEntryName(teams, member.teamId)]}
            trailing={
              canEdit && (
                <IconButton
                  icon="close"
                  color="muted"
                  label={t('orders.team.remove', {name: member.name})}
                  onPress={() =>
                    setTeam.run({id, version, memberIds: without(sharedWith, member.id)})
                  }
                />
              )
            }
          />
        ))}
      <Paragraph>{t('orders.team.help')}</Paragraph>
      {picker.isOpen && (
        <OptionPicker
          title={t('orders.team.add')}
          options={otherMembers
            .filter(member => member.isActive && !sharedWith.includes(member.id))
            .map(member => ({
              value: member.id,
              label: member.name,
              detail: getEntryName(teams, member.teamId),
            }))}
          onChange={memberId =>
            void setTeam.run({id, version, memberIds: [...sharedWith, memberId]})
          }
          onClose={picker.close}
        />
      )}
    </>
  );
}
