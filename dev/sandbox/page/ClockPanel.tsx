import { type ReactElement, useState } from 'react';
import { addHours, type Instant } from '../../../domain/calendar/timeZones';
import { formatCount } from '../../../domain/input/text';
import { ActionButton, TextField } from './controls';
import { List, Panel, Row } from './layout';
import { client, useSandboxQuery } from './SandboxContext';

async function setClock(now: Instant | null): Promise<string> {
  await client.post('/clock', { now });
  return now ? 'Clock moved. Run the jobs to catch up now.' : 'Back to real time.';
}

async function advanceClock(hourCount: number): Promise<string> {
  const { now } = await client.get('/clock');
  return setClock(addHours(now, hourCount));
}

async function runDueWork(): Promise<string> {
  const { settledCount } = await client.post('/bank/settle-due', {});
  await client.post('/jobs', {});
  return `Jobs finished. ${formatCount(settledCount, 'transfer')} settled.`;
}

function formatInstant(instant: Instant, options: Intl.DateTimeFormatOptions): string {
  return new Date(instant).toLocaleString('en-US', options);
}

export function ClockPanel({ timeZone }: { timeZone?: string }): ReactElement {
  const clock = useSandboxQuery('/clock');
  const [localTime, setLocalTime] = useState('');

  async function applyLocalTime(): Promise<string> {
    if (!localTime) throw new Error('Pick a date and time first.');
    return setClock(new Date(localTime).toISOString());
  }

  return (
    <Panel title="Clock and jobs">
      <List emptyText="Reading the clock…">
        {clock && (
          <Row
            title={formatInstant(clock.now, { dateStyle: 'full', timeZone })}
            detail={formatInstant(clock.now, {
              hour: 'numeric',
              minute: '2-digit',
              timeZoneName: 'short',
              timeZone,
            })}
            badge={
              clock.offsetMs === 0 ? { label: 'Real time' } : { label: 'Moved', tone: 'warning' }
            }
          />
        )}
      </List>
      <div className="controls">
        <ActionButton label="+1 hour" action={() => advanceClock(1)} />
        <ActionButton label="+1 day" action={() => advanceClock(24)} />
        <ActionButton label="+1 week" action={() => advanceClock(7 * 24)} />
        <ActionButton label="Reset" action={() => setClock(null)} />
      </div>
      <div className="controls">
        <TextField
          label="Date and time, in your own time zone"
          type="datetime-local"
          value={localTime}
          onChange={setLocalTime}
        />
        <ActionButton label="Set clock" action={applyLocalTime} />
      </div>
      <ActionButton label="Run jobs and settle what is due" action={runDueWork} isPrimary />
    </Panel>
  );
}
