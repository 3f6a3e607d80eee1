import {Button} from '../../../components/Button';
import {RowGroup} from '../../../components/Card';
import type {IconName} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {useDialogs} from '../../../hooks/useDialogs';
import {useFormatters} from '../../../hooks/useFormatters';
import {
  useStorageUsage,
  type ClearableStorage,
} from '../../../hooks/useStorageUsage';
import {useWorkspace} from '../../../hooks/useWorkspace';
import {
  clearCachedFiles,
  measureCachedFiles,
} from '../../../services/files/cachedFiles';

interface StorageRowProps extends ClearableStorage {
  icon: IconName;
  /** Names what clearing loses. */
  warning: string;
}

function StorageRow({icon, warning, ...storage}: StorageRowProps) {
  const {formatFileSize} = useFormatters();
  const {confirmAction} = useDialogs();
  const {size, clearing} = useStorageUsage(storage);
  const actionName = `Clear ${storage.name.toLowerCase()}`;
  const placeholder = size.isError ? "Couldn't measure" : 'Measuring…';

  async function confirmClearing() {
    const isConfirmed = await confirmAction({
      title: `${actionName}?`,
      message: warning,
      confirmLabel: 'Clear',
      isDestructive: true,
    });
    if (isConfirmed) {
      clearing.mutate();
    }
  }

  return (
    <ListRow
      title={storage.name}
      subtitle={size.isSuccess ? formatFileSize(size.data) : placeholder}
      icon={icon}
      trailing={
        <Button
          label="Clear"
          accessibilityLabel={actionName}
          variant="outline"
          shape="pill"
          isBusy={clearing.isPending}
          isDisabled={size.data === 0}
          onPress={confirmClearing}
        />
      }
    />
  );
}

export function StorageSection() {
  const workspace = useWorkspace();
  const {tileCache, files} = workspace;
  return (
    <RowGroup title="Storage used">
      <StorageRow
        name="Map tiles"
        icon="layers"
        warning="Your layers stay, but they won't show offline until you view or save them again."
        measureBytes={async () => (await tileCache.measureUsage()).totalBytes}
        clearFiles={tileCache.clearTiles}
      />
      <StorageRow
        name="Photos and files"
        icon="photo-library"
        warning="They stay in your points and posts, but won't show offline until you open them again. Your drafts are kept."
        measureBytes={() => measureCachedFiles(files)}
        clearFiles={() => clearCachedFiles(workspace)}
      />
    </RowGroup>
  );
}
