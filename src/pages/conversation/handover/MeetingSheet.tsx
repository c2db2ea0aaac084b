import { useState, type ReactNode } from 'react';
import { ChooseOne } from '#src/components/form/Chips';
import { TextField } from '#src/components/form/Field';
import { clockTime, comingDay } from '#src/utils/format/time';
import { useT } from '#src/utils/hooks/useT';
import { meetingInput } from '#src/utils/rules/offer/handoverInput';
import { comingDays, timeOn } from './meetingTime';
import { StepSheet, type StepProps } from './StepSheet';

const DAYS_SHOWN = 10;

export function MeetingSheet({
  typed,
  onType,
  ...props
}: StepProps<{ day: number; time: string; place: string }>): ReactNode {
  const t = useT();
  const { meeting, otherName: name } = props.offer;
  const [days] = useState(() => comingDays(DAYS_SHOWN));
  const { day, time, place } = {
    day: (meeting && days.filter(start => start <= Date.parse(meeting.at)).at(-1)) ?? days[1],
    time: meeting ? clockTime(t, meeting.at) : '',
    place: meeting?.place ?? '',
    ...typed,
  };
  return (
    <StepSheet
      {...props}
      title={t('conversationPage.step.meet')}
      note={t('conversationPage.meetingNote', { name })}
      sendLabel={t('conversationPage.propose')}
      schema={meetingInput}
      values={{ at: timeOn(day, time), place }}
    >
      {errors => (
        <>
          <ChooseOne
            label={t('conversationPage.day')}
            options={days}
            nameOf={start => comingDay(t, start)}
            value={day}
            onChange={start => onType({ day: start })}
          />
          <TextField
            label={t('conversationPage.time')}
            placeholder="18:30"
            inputMode="decimal"
            value={time}
            error={errors.at}
            onChangeText={text => onType({ time: text })}
          />
          <TextField
            label={t('conversationPage.place')}
            value={place}
            error={errors.place}
            onChangeText={text => onType({ place: text })}
          />
        </>
      )}
    </StepSheet>
  );
}
