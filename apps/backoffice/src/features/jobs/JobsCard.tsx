import { jobById, jobQueueById, useDocument } from '@lepta/client';
import { standingOfJob, TURN_ID, type Job } from '@lepta/domain';
import { Badge, Card, ProgressBar, Row, Stack, Text, useFormat, useStrings } from '@lepta/ui';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Link } from '../../components';
import { useNow } from '../../hooks';
import { jobStrings } from './strings';

function StandingBadge({ job }: { job: Job }): ReactNode {
  const t = useStrings(jobStrings);
  const now = useNow();
  const turn = useDocument(jobQueueById(TURN_ID));
  const queue = useDocument(jobQueueById(job.queue));
  const head = useDocument(jobById(queue.data?.pending?.[0] ?? job.id));
  if (turn.isPending || queue.isPending || head.isPending) return null;
  const standing = standingOfJob(job, head.data ?? job, turn.data?.turn, now);
  if (standing === 'running') return null;
  return <Badge tone={standing === 'stuck' ? 'error' : 'neutral'} label={t(standing)} />;
}

function JobProgress({ job, linked }: { job: Job; linked: boolean }): ReactNode {
  const t = useStrings(jobStrings);
  const format = useFormat();
  const now = useNow();
  const { task, processed, total, touchedAt, lastError } = job;
  const name = t(`kind.${task.kind}`);
  return (
    <Stack gap={4}>
      <Row wrap gap={12}>
        <Text variant="label">{name}</Text>
        <StandingBadge job={job} />
      </Row>
      {total !== null && <ProgressBar label={name} value={processed} max={total} />}
      <Row wrap gap={12}>
        <Text color="faint" style={styles.age}>
          {t('touched', { age: format.age(touchedAt, now) })}
        </Text>
        {linked && 'loanId' in task && task.loanId !== null && (
          <Link to={['Loan', { loanId: task.loanId }]}>{t('loan')}</Link>
        )}
        {total !== null && <Text>{t('progress', { processed, total })}</Text>}
      </Row>
      {lastError !== null && (
        <Text variant="caption" color="error" numberOfLines={3}>
          {lastError}
        </Text>
      )}
    </Stack>
  );
}

/** Pending jobs. With `linked`, each leads to its loan. */
export function JobsCard({ jobs, linked = false }: { jobs: Job[]; linked?: boolean }): ReactNode {
  const t = useStrings(jobStrings);
  return (
    <Card title={t('title')} testID="jobs">
      {jobs.length === 0 && <Text color="secondary">{t('none')}</Text>}
      {jobs.map((job) => (
        <JobProgress key={job.id} job={job} linked={linked} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ age: { flexGrow: 1 } });
