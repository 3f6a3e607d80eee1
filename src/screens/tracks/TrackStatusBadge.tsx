import {Badge} from '../../components/Badge';
import type {TrackStatus} from '../../services/tracking/trackSummaries';

export function TrackStatusBadge({status}: {status: TrackStatus}) {
  switch (status.type) {
    case 'uploaded':
      return <Badge label="Backed up" icon="cloud-done" tone="accent" />;
    case 'uploading':
      return (
        <Badge
          label={`Uploading ${Math.floor(status.fraction * 100)}%`}
          icon="cloud-upload"
        />
      );
    case 'waiting':
      return <Badge label="On this phone" icon="cloud-off" tone="warning" />;
    case 'failed':
      return <Badge label="Upload failed" icon="sync-problem" tone="error" />;
    case 'unfinished':
      return <Badge label="Unfinished" icon="timelapse" />;
  }
}
