import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDestinationMatchesQuery} from '../../store/placeSearch';
import {SelectInput} from '../generic/form/SelectField';

export function DestinationChoice({
  value,
  name,
  onChange,
}: {
  value: string | undefined;
  name: string | undefined;
  onChange: (destinationId: string | undefined) => void;
}): ReactElement {
  const {t} = useTranslation();
  const [search, setSearch] = useState('');
  const {data, isFetching, error} = useDestinationMatchesQuery(search);
  return (
    <SelectInput
      label={t('reporting.destination')}
      value={value}
      selectedLabel={name}
      onChange={chosen => onChange(chosen ?? undefined)}
      options={(data?.items ?? []).map(place => ({
        value: place.id,
        label: place.name,
      }))}
      onSearch={setSearch}
      loading={isFetching}
      loadError={error}
    />
  );
}
