import type { AnswerMetrics, Statistics } from '@legal-rights/contracts/admin/statistics';
import { Paper, Stack, ToggleButton, ToggleButtonGroup, Typography } from '@mui/material';
import { useState, type ReactElement } from 'react';
import { Count, Link, Title } from 'react-admin';
import { QueryContent } from '../../api/QueryContent.tsx';
import { formatCount, formatDuration, formatShare } from '../../i18n/formats.ts';
import { CardStack, ResponsiveGrid } from '../../ui/layouts.tsx';
import { DailyChart } from './DailyChart.tsx';

const DAY_COUNTS = [7, 30, 90];

function renderTotals(totals: AnswerMetrics): ReactElement[] {
  return [
    ['Запитань', formatCount(totals.questionCount)],
    ['Отримали відповідь', formatShare(totals.answeredCount, totals.questionCount)],
    ['Схвальних оцінок', formatShare(totals.ratedUpCount, totals.ratedUpCount + totals.ratedDownCount)],
    ['95% відповідей — до', formatDuration(totals.p95LatencyMs)],
  ].map(([label, value]) => (
    <Paper key={label} role="group" aria-label={label} sx={{ p: 2 }}>
      <Typography variant="body2" color="textSecondary">
        {label}
      </Typography>
      <Typography component="p" variant="h5">
        {value}
      </Typography>
    </Paper>
  ));
}

function renderStatistics({ totals, days }: Statistics): ReactElement {
  return (
    <>
      <ResponsiveGrid minColumnWidth={180} rowGap={2}>
        {renderTotals(totals)}
      </ResponsiveGrid>
      <ResponsiveGrid minColumnWidth={440} rowGap={3}>
        <DailyChart
          title="Запитання"
          days={days}
          series={{ textCount: 'Текст', voiceCount: 'Голос', documentCount: 'Документи' }}
        />
        <DailyChart
          title="Результати"
          days={days}
          series={{
            answeredCount: 'Відповідь',
            notCoveredCount: 'Немає норми',
            offTopicCount: 'Не про право',
            failedCount: 'Збій',
          }}
        />
      </ResponsiveGrid>
      <ResponsiveGrid minColumnWidth={440} rowGap={3}>
        <DailyChart
          title="Оцінки"
          days={days}
          series={{ ratedUpCount: 'Допомогла', ratedDownCount: 'Не допомогла' }}
        />
        <DailyChart
          isDuration
          title="Час відповіді"
          days={days}
          series={{ medianLatencyMs: 'Медіана', p95LatencyMs: '95-й процентиль' }}
        />
      </ResponsiveGrid>
      <Typography variant="body2" color="textSecondary">
        Дні рахуються за київським часом. Остаточно видалені розмови не враховано.
      </Typography>
    </>
  );
}

export function StatisticsPage(): ReactElement {
  const [dayCount, setDayCount] = useState(30);
  return (
    <CardStack>
      <Title title="ra.page.dashboard" />
      <Stack
        direction="row"
        sx={{ alignItems: 'center', justifyContent: 'space-between', flexWrap: 'wrap', gap: 2 }}
      >
        <ToggleButtonGroup
          exclusive
          size="small"
          color="primary"
          aria-label="Період"
          value={dayCount}
          sx={{ bgcolor: 'background.paper' }}
        >
          {DAY_COUNTS.map((count) => (
            <ToggleButton key={count} value={count} sx={{ px: 2 }} onClick={() => setDayCount(count)}>
              {count} днів
            </ToggleButton>
          ))}
        </ToggleButtonGroup>
        <Link to="/reports">
          Нових скарг: <Count resource="reports" filter={{ status: 'open' }} variant="inherit" />
        </Link>
      </Stack>
      <QueryContent path={`statistics?dayCount=${dayCount}`}>{renderStatistics}</QueryContent>
    </CardStack>
  );
}
