import {useState} from 'react';
import {NameDialog} from '../../../components/NameDialog';
import {useRenamePoint} from '../../../hooks/usePointMutations';
import {PointConflictError} from '../../../services/pointWrites';
import type {Point} from '../../../types/api';
import {MAX_POINT_NAME_LENGTH} from '../../../utils/pointRules';

interface RenamePointDialogProps {
  point: Point;
  onClose(): void;
}

export function RenamePointDialog({point, onClose}: RenamePointDialogProps) {
  // A sync does not replace it, so a rename by someone else is a conflict.
  const [openedPoint] = useState(point);
  const [conflictPoint, setConflictPoint] = useState<Point>();
  const {mutateAsync: renamePoint} = useRenamePoint(
    conflictPoint ?? openedPoint,
  );

  async function submitName(name: string): Promise<void> {
    try {
      await renamePoint(name);
    } catch (error) {
      if (error instanceof PointConflictError) {
        setConflictPoint(error.currentPoint);
      }
      throw error;
    }
  }

  return (
    <NameDialog
      title={`Rename ${point.kind}`}
      message={conflictPoint && `It's now called “${conflictPoint.name}”.`}
      initialName={openedPoint.name}
      maxLength={MAX_POINT_NAME_LENGTH}
      submitLabel={conflictPoint ? 'Overwrite' : 'Save'}
      submitName={submitName}
      onClose={onClose}
    />
  );
}
