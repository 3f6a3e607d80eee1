import {useState} from 'react';

/** The state of a list of checkboxes. */
export function useSelection() {
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  return {
    isSelected: (id: string) => selectedIds.includes(id),
    toggleId: (id: string) =>
      setSelectedIds(ids =>
        ids.includes(id) ? ids.filter(other => other !== id) : [...ids, id],
      ),
  };
}
