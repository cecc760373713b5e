import type { Video } from '@clubform/domain/documents/video';

export function describeVideoStatus({ status, score }: Video): string {
  switch (status) {
    case 'uploading':
      return 'Uploading…';
    case 'uploaded':
      return 'Waiting to analyze';
    case 'analyzing':
      return 'Analyzing…';
    case 'analyzed':
      return `Score ${score}`;
    case 'failed':
      return 'Not scored';
  }
}
