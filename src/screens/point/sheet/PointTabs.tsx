import {useState, type ComponentType} from 'react';
import {UnderlinedTabs} from '../../../components/UnderlinedTabs';
import {usePointPosts} from '../../../hooks/usePosts';
import type {CachedPoint} from '../../../types/point';
import {canEditPoint} from '../../../utils/pointRules';
import {PointPosts} from '../../feed/PointPosts';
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
  const {totalCount} = usePointPosts(point.id);
  const tabs = [
    DETAILS_TAB,
    {
      value: 'posts',
      label: totalCount ? `Posts ${totalCount}` : 'Posts',
      Content: PointPosts,
    },
    ...(canEditPoint(point.role) ? [HISTORY_TAB] : []),
  ];
  const {value, Content} =
    tabs.find(tab => tab.value === selectedValue) ?? DETAILS_TAB;
  return (
    <>
      <UnderlinedTabs
        accessibilityLabel="Sections"
        options={tabs}
        value={value}
        onChange={setSelectedValue}
      />
      <Content point={point} />
    </>
  );
}
