import {SIZED_CATEGORIES} from '@dive/domain/models/gearSizes';
import type {Companion} from '@dive/domain/models/party';
import {ageOn} from '@dive/domain/rules/suitability';
import type {ReactElement} from 'react';
import {today} from '../../../services/format/dates';
import {usePartyQuery} from '../../../store/party';
import {useTranslation} from '../../../translation/useTranslation';
import {ActionBar} from '../../generic/ActionBar';
import {Button} from '../../generic/Button';
import {joinFacts} from '../../generic/joinFacts';
import {Stack} from '../../generic/Layout';
import {MenuRow} from '../../generic/MenuRow';
import {QueryPage} from '../../generic/QueryPage';
import {Section} from '../../generic/Section';
import {Text} from '../../generic/Text';
import {useGo} from '../../navigation';

export function PartyScreen(): ReactElement {
  const {t} = useTranslation();
  const go = useGo();

  const summary = ({certLevel, birthDate, gearSizes}: Companion): string =>
    joinFacts([
      t(`levels.${certLevel}`),
      birthDate && t('party.age', {age: ageOn(birthDate, today())}),
      ...SIZED_CATEGORIES.map(
        category =>
          gearSizes[category] &&
          t('common.labelled', {
            label: t(`party.sizeOf.${category}`),
            value: gearSizes[category],
          }),
      ),
    ]);

  return (
    <QueryPage
      query={usePartyQuery()}
      title={t('party.title')}
      footer={() => (
        <ActionBar>
          <Button
            icon="plus"
            label={t('party.add')}
            onPress={() => go.to('Companion')}
          />
        </ActionBar>
      )}>
      {({self, companions}) => (
        <>
          <MenuRow
            icon="user"
            label={t('party.ownDetails')}
            detail={summary(self)}
            onPress={() => go.to('OwnDetails')}
          />
          <Section title={t('party.companions')} count={companions.length}>
            {companions.length === 0 && (
              <Text tone="muted">{t('party.none')}</Text>
            )}
            <Stack gap="none">
              {companions.map(person => (
                <MenuRow
                  key={person.id}
                  icon="users"
                  label={person.name}
                  detail={summary(person)}
                  onPress={() => go.to('Companion', {id: person.id})}
                />
              ))}
            </Stack>
          </Section>
        </>
      )}
    </QueryPage>
  );
}
