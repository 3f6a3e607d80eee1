import {useState} from 'react';
import {Keyboard} from 'react-native';
import {AppText} from '../../components/AppText';
import {RowGroup} from '../../components/Card';
import {ChoiceRow} from '../../components/ChoiceRow';
import {QueryContent} from '../../components/QueryContent';
import {SearchField} from '../../components/SearchField';
import {useCoordinateSystems} from '../../hooks/useImports';
import type {CoordinateSystem} from '../../types/import';

const MAX_QUERY_LENGTH = 100;

interface CoordinateSystemChoicesProps {
  /** A typical x and y of the file. */
  position: [number, number];
  selectedCode: string | null;
  onSelect(code: string | null): void;
}

export function CoordinateSystemChoices({
  position,
  selectedCode,
  onSelect,
}: CoordinateSystemChoicesProps) {
  const [text, setText] = useState('');
  const query = useCoordinateSystems(text, position);

  function renderGroup(title: string, systems: CoordinateSystem[]) {
    return (
      systems.length > 0 && (
        <RowGroup title={title}>
          {systems.map(({code, name, region}) => (
            <ChoiceRow
              key={code}
              role="radio"
              title={region}
              subtitle={`${name} · ${code}`}
              isChecked={code === selectedCode}
              onPress={() => {
                Keyboard.dismiss();
                onSelect(code);
              }}
            />
          ))}
        </RowGroup>
      )
    );
  }

  return (
    <>
      <SearchField
        placeholder="Country or code"
        value={text}
        maxLength={MAX_QUERY_LENGTH}
        onChangeText={newText => {
          setText(newText);
          onSelect(null);
        }}
      />
      <QueryContent query={query}>
        {systems => (
          <>
            {renderGroup(
              'Possible for this file',
              systems.filter(system => system.position),
            )}
            {renderGroup(
              'Unlikely for this file',
              systems.filter(system => !system.position),
            )}
            <AppText variant="label" color="textSecondary" isCentered>
              {systems.length === 0 ? 'Nothing found. ' : 'Not listed? '}
              Search for the country or state in English, or ask whoever made
              the file for its EPSG code.
            </AppText>
          </>
        )}
      </QueryContent>
    </>
  );
}
