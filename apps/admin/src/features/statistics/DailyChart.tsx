import type { AnswerMetrics, Statistics } from '@legal-rights/contracts/admin/statistics';
import { useTheme } from '@mui/material';
import type { ReactElement } from 'react';
import {
  Bar,
  CartesianGrid,
  ComposedChart,
  Legend,
  Line,
  ResponsiveContainer,
  Tooltip,
  XAxis,
  YAxis,
} from 'recharts';
import { formatCount, formatDate, formatDuration } from '../../i18n/formats.ts';
import { FolderCard } from '../../ui/FolderCard.tsx';

/** Mid-tones that are visible on both the light and the dark sheet. */
const OCHRE = '#B8892B';
const SLATE = '#7C908C';

interface Props {
  title: string;
  days: Statistics['days'];
  /** Labels by metric, in stacking order. The fourth series is red. */
  series: Partial<Record<keyof AnswerMetrics, string>>;
  /** Durations are lines. Counts are stacked bars. */
  isDuration?: boolean;
}

export function DailyChart({ title, days, series, isDuration }: Props): ReactElement {
  const { palette } = useTheme();
  const colors = [palette.primary.main, OCHRE, SLATE, palette.error.main];
  const formatValue = isDuration ? formatDuration : formatCount;
  const axisProps = {
    tickLine: false,
    axisLine: false,
    tick: { fill: palette.text.secondary, fontSize: 12 },
  };
  return (
    <FolderCard label={title}>
      <ResponsiveContainer height={230}>
        <ComposedChart data={days} aria-label={title}>
          <CartesianGrid vertical={false} stroke={palette.divider} />
          <XAxis
            {...axisProps}
            dataKey="date"
            minTickGap={24}
            tickFormatter={(date: string) => formatDate(date).slice(0, 5)}
          />
          <YAxis {...axisProps} width="auto" allowDecimals={false} tickFormatter={formatValue} />
          <Tooltip
            formatter={(value) => formatValue(Number(value))}
            labelFormatter={(date) => formatDate(date as string)}
            itemStyle={{ color: palette.text.primary }}
            contentStyle={{
              background: palette.background.paper,
              borderColor: palette.divider,
              borderRadius: 6,
            }}
          />
          <Legend
            itemSorter={null}
            iconSize={10}
            formatter={(label: string) => (
              <span style={{ color: palette.text.primary, fontSize: 14 }}>{label}</span>
            )}
          />
          {Object.entries(series).map(([metric, name], index) => {
            const props = { dataKey: metric, name, fill: colors[index], isAnimationActive: false };
            return isDuration ? (
              <Line key={metric} {...props} stroke={colors[index]} strokeWidth={2} dot={{ r: 1.5 }} />
            ) : (
              <Bar key={metric} {...props} stackId="day" />
            );
          })}
        </ComposedChart>
      </ResponsiveContainer>
    </FolderCard>
  );
}
