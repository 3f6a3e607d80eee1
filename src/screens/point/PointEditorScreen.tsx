import {useState} from 'react';
import {EmptyState} from '../../components/EmptyState';
import {ScrollScreen} from '../../components/Screen';
import {usePoint} from '../../hooks/usePoints';
import {useWorkspace} from '../../hooks/useWorkspace';
import type {EditBase} from '../../types/draft';
import type {AppScreenProps} from '../../types/navigation';
import type {PointFormValues} from '../../utils/pointForm';
import {PointForm} from './editor/PointForm';

interface FormStart {
  base: EditBase;
  values?: PointFormValues;
}

function createFormStart(
  {id, kind, version, name, fields}: EditBase,
  values?: PointFormValues,
): FormStart {
  return {base: {id, kind, version, name, fields}, values};
}

export function PointEditorScreen({
  route,
  navigation,
}: AppScreenProps<'PointEditor'>) {
  const {pointId} = route.params;
  const {drafts} = useWorkspace();
  const point = usePoint(pointId);
  const [start, setStart] = useState<FormStart | undefined>(() => {
    const draft = drafts.store.getState()[pointId];
    return draft?.kind === 'edit' ? draft : point && createFormStart(point);
  });

  if (!start) {
    return (
      <ScrollScreen>
        <EmptyState
          icon="wrong-location"
          title="Point not available"
          message="It was deleted or is no longer shared with you."
          action={{label: 'Go back', onPress: navigation.goBack}}
        />
      </ScrollScreen>
    );
  }
  return (
    <PointForm
      key={`${start.base.id}:${start.base.version}`}
      base={start.base}
      draftValues={start.values}
      onRestart={(target, values) => setStart(createFormStart(target, values))}
    />
  );
}
