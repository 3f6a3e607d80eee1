import {RowGroup} from '../../../components/Card';
import {usePreferences} from '../../../hooks/usePreferences';
import {ChoiceSetting} from './ChoiceSetting';

const UNIT_OPTIONS = [
  {value: 'metric', label: 'Metric'},
  {value: 'imperial', label: 'Imperial'},
] as const;

const THEME_OPTIONS = [
  {value: 'system', label: 'System'},
  {value: 'light', label: 'Light'},
  {value: 'dark', label: 'Dark'},
] as const;

export function DisplaySection() {
  const [preferences, setPreferences] = usePreferences();
  return (
    <RowGroup title="Display">
      <ChoiceSetting
        label="Units"
        options={UNIT_OPTIONS}
        value={preferences.units}
        onChange={units => setPreferences({units})}
      />
      <ChoiceSetting
        label="Theme"
        options={THEME_OPTIONS}
        value={preferences.theme}
        onChange={theme => setPreferences({theme})}
      />
    </RowGroup>
  );
}
