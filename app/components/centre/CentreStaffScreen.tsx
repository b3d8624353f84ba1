import {
  type Colleague,
  type Invitation,
  INVITATION_DAYS,
} from '@dive/domain/models/centre';
import type {ReactElement} from 'react';
import {useFormat} from '../../services/format/useFormat';
import {
  useInviteMutation,
  useRemoveStaffMutation,
  useRevokeInvitationMutation,
  useTeamQuery,
} from '../../store/centres';
import {useUser} from '../../store/hooks';
import {useTranslation} from '../../translation/useTranslation';
import {Button} from '../generic/Button';
import {ErrorNotice} from '../generic/ErrorNotice';
import {IconButton} from '../generic/IconButton';
import {Stack} from '../generic/Layout';
import {ListRow} from '../generic/ListRow';
import {QueryPage} from '../generic/QueryPage';
import {Section} from '../generic/Section';
import {Sheet} from '../generic/Sheet';
import {ShownCode} from '../generic/ShownCode';
import {Text} from '../generic/Text';
import {useConfirm} from '../generic/useConfirm';
import {useGo} from '../navigation';

function StaffList({staff}: {staff: Colleague[]}): ReactElement {
  const {t} = useTranslation();
  const go = useGo();
  const confirm = useConfirm();
  const me = useUser();
  const [removeStaff, {error}] = useRemoveStaffMutation();

  async function remove({id, displayName: name}: Colleague): Promise<void> {
    const step = id === me.id ? 'leave' : 'remove';
    const agreed = await confirm({
      title: t(`staff.${step}Title`, {name}),
      message: t(`staff.${step}Message`),
      confirmLabel: t(`staff.${step}`),
      danger: true,
    });
    if (agreed && (await removeStaff(id)).data && step === 'leave') {
      go.to('Home');
    }
  }

  return (
    <Stack gap="none">
      {staff.map(person => (
        <ListRow
          key={person.id}
          title={person.displayName}
          detail={person.email}
          note={person.id === me.id && t('staff.you')}
          trailing={
            staff.length > 1 && (
              <IconButton
                icon={person.id === me.id ? 'signOut' : 'trash'}
                label={
                  person.id === me.id
                    ? t('staff.leave')
                    : t('common.removeNamed', {label: person.displayName})
                }
                onPress={() => remove(person)}
              />
            )
          }
        />
      ))}
      <ErrorNotice error={error} />
    </Stack>
  );
}

function Invitations({open}: {open: Invitation[]}): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const [invite, made] = useInviteMutation();
  const [revoke, revoked] = useRevokeInvitationMutation();
  return (
    <Section title={t('staff.invitations')} count={open.length || undefined}>
      <Text>{t('staff.inviteIntro', {days: INVITATION_DAYS})}</Text>
      <Stack gap="none">
        {open.map(({id, ending, expiresAt}) => (
          <ListRow
            key={id}
            title={t('staff.codeEnding', {ending})}
            detail={t('staff.expires', {
              time: format.localDayAndClock(expiresAt),
            })}
            trailing={
              <IconButton
                icon="trash"
                label={t('staff.revoke', {ending})}
                onPress={() => revoke(id)}
              />
            }
          />
        ))}
      </Stack>
      <ErrorNotice error={made.error ?? revoked.error} />
      <Button icon="plus" label={t('staff.invite')} onPress={() => invite()} />
      {made.data && (
        <Sheet visible title={t('joinCentre.code')} onClose={made.reset}>
          <ShownCode code={made.data.code} />
          <Text>{t('staff.handOver')}</Text>
          <Button label={t('common.done')} onPress={made.reset} />
        </Sheet>
      )}
    </Section>
  );
}

export function CentreStaffScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <QueryPage query={useTeamQuery()} title={t('staff.title')}>
      {team => (
        <>
          <StaffList staff={team.staff} />
          <Invitations open={team.invitations} />
        </>
      )}
    </QueryPage>
  );
}
