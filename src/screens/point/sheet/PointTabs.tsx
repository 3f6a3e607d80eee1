import {useState, type ComponentType} from 'react';
import {Divider} from '../../../components/Card';
import {UnderlinedTabs} from '../../../components/UnderlinedTabs';
import type {CachedPoint} from '../../../types/point';
import {canEditPoint} from '../../../utils/pointRules';
import {PointHistory} from '../history/PointHistory';
import {PointFieldList} from './PointFieldList';

interface PointTab {
  value: string;
  label: string;
  Content: ComponentType<{point: CachedPoint}>;
}

const DETAILS_TAB: PointTab = {
  value: 'details',
  label: 'Details',
  Content: PointFieldList,
};

const HISTORY_TAB: PointTab = {
  value: 'history',
  label: 'History',
  Content: PointHistory,
};

export function PointTabs({point}: {point: CachedPoint}) {
  const [selectedValue, setSelectedValue] = useState(DETAILS_TAB.value);
  const tabs = [
    DETAILS_TAB,
    ...(canEditPoint(point.role) ? [HISTORY_TAB] : []),
  ];
  const {value, Content} =
    tabs.find(tab => tab.value === selectedValue) ?? DETAILS_TAB;
  return (
    <>
      {tabs.length > 1 ? (
        <UnderlinedTabs
          accessibilityLabel="Sections"
          options={tabs}
          value={value}
          onChange={setSelectedValue}
        />
      ) : (
        <Divider />
      )}
      <Content point={point} />
    </>
  );
}
