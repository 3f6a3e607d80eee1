import {RowGroup} from '../../../components/Card';
import {useSearchScopes} from '../../../hooks/usePointSearch';
import {
  OWNER_SCOPE_LABEL,
  OWNER_SCOPE_OPTIONS,
  TEXT_SCOPE_LABEL,
  TEXT_SCOPE_OPTIONS,
} from '../../search/scopeOptions';
import {ChoiceSetting} from './ChoiceSetting';

export function SearchSection() {
  const [scopes, setScopes] = useSearchScopes();
  return (
    <RowGroup title="Point search">
      <ChoiceSetting
        label={TEXT_SCOPE_LABEL}
        options={TEXT_SCOPE_OPTIONS}
        value={scopes.textScope}
        onChange={textScope => setScopes({textScope})}
      />
      <ChoiceSetting
        label={OWNER_SCOPE_LABEL}
        options={OWNER_SCOPE_OPTIONS}
        value={scopes.ownerScope}
        onChange={ownerScope => setScopes({ownerScope})}
      />
    </RowGroup>
  );
}
