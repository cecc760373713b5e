import { formatTimestamp } from '@clubform/domain/dates';
import { REPORT_REASON_LABELS, type Report } from '@clubform/domain/documents/report';
import { capitalize } from 'es-toolkit';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Play from 'lucide-react-native/icons/play';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';

export type Resolution = Exclude<Report['status'], 'open'>;

const EMAIL_STATUS_LABELS = { pending: 'Sending to safeguarding', sent: 'Sent to safeguarding' };

function ReportedContent({ report: { copy, status } }: { report: Report }): ReactElement {
  return (
    <View className="gap-2 rounded-xl bg-raised p-3">
      {copy.text !== null && <Text selectable>{copy.text}</Text>}
      {copy.has_image && (
        <Notice
          icon={EyeOff}
          message="It has a photo, which only the safeguarding contact can review."
          className="p-0"
        />
      )}
      {copy.video_id !== null && status !== 'removed' && (
        <View className="flex-row">
          <Button
            label="Watch the clip"
            icon={Play}
            variant="link"
            size="pill"
            className="px-0"
            onPress={() => router.push(`/videos/${copy.video_id}`)}
          />
        </View>
      )}
    </View>
  );
}

interface ReportCardProps {
  report: Report;
  onResolve(resolution: Resolution): void;
}

export function ReportCard({ report, onResolve }: ReportCardProps): ReactElement {
  const { status, email_status } = report;
  return (
    <Card role="article" className="mb-3 gap-3">
      <View className="gap-0.5">
        <Text variant="strong">{REPORT_REASON_LABELS[report.reason]}</Text>
        <Text variant="caption" tone="muted">
          {capitalize(report.content.type)} by {report.reported_user_name}
        </Text>
      </View>
      <ReportedContent report={report} />
      <View className="gap-0.5">
        <Text variant="caption" tone="muted">
          Reported by {report.reporter_name} · {formatTimestamp(report.created_at)}
        </Text>
        {report.note !== '' && <Text selectable>“{report.note}”</Text>}
      </View>
      {(status !== 'open' || email_status !== 'not_required') && (
        <View className="flex-row flex-wrap gap-2">
          {status === 'dismissed' && <Badge label="Dismissed" icon={Check} />}
          {status === 'removed' && <Badge label="Removed" icon={Trash} tone="danger" />}
          {email_status !== 'not_required' && (
            <Badge label={EMAIL_STATUS_LABELS[email_status]} icon={ShieldCheck} tone="warning" />
          )}
        </View>
      )}
      {status === 'open' && (
        <View className="flex-row gap-2">
          <View className="flex-1">
            <Button
              label="Dismiss"
              variant="secondary"
              size="pill"
              onPress={() => onResolve('dismissed')}
            />
          </View>
          <View className="flex-1">
            <Button
              label="Remove"
              variant="danger"
              size="pill"
              onPress={() => onResolve('removed')}
            />
          </View>
        </View>
      )}
    </Card>
  );
}
