import dayjs from 'dayjs';
import { useState } from 'react';

import Button from '../../../components/controls/Button';
import TextField from '../../../components/controls/TextField';
import { confirmDeletion } from '../../../components/overlay/confirmAction';
import Sheet from '../../../components/overlay/Sheet';
import { MAX_NAME_LENGTH } from '../../../constants/metrics';
import { updateConfig } from '../../../stores/configStore';
import { createId } from '../../../utils/createId';
import { getText } from '../../../utils/i18n';
import useToday from '../hooks/useToday';
import { formatCountdownDate } from '../utils/calendarText';
import { DATE_FORMAT } from '../utils/countdowns';
import DatePicker from './DatePicker';

/** Edits `countdown`, or adds one when it is not given. */
export default function CountdownSheet({ countdown, onClose }) {
    const today = dayjs(useToday());
    const initialTitle = countdown?.title ?? '';
    const initialDate = countdown?.date ?? today.add(1, 'day').format(DATE_FORMAT);
    const [title, setTitle] = useState(initialTitle);
    const [date, setDate] = useState(initialDate);
    const [isSubmitted, setIsSubmitted] = useState(false);
    const listOtherCountdowns = (config) => config.countdowns.filter(({ id }) => id !== countdown?.id);

    function saveCountdown() {
        setIsSubmitted(true);
        if (title.trim()) {
            const record = { id: countdown?.id ?? createId(), title: title.trim(), date };
            updateConfig((config) => ({ countdowns: [...listOtherCountdowns(config), record] }));
            onClose();
        }
    }

    async function deleteCountdown() {
        const question = getText('calendar.countdowns.deleteQuestion', { title: initialTitle });
        if (await confirmDeletion(question)) {
            updateConfig((config) => ({ countdowns: listOtherCountdowns(config) }));
            onClose();
        }
    }

    return (
        <Sheet
            title={getText(countdown ? 'calendar.countdowns.edit' : 'calendar.countdowns.add')}
            subtitle={formatCountdownDate(date)}
            action={<Button isCompact variant="primary" label={getText('common.save')} onPress={saveCountdown} />}
            isFullHeight
            hasUnsavedChanges={title !== initialTitle || date !== initialDate}
            onClose={onClose}
        >
            <TextField
                label={getText('calendar.countdowns.name')}
                error={isSubmitted && !title.trim() && getText('calendar.countdowns.nameMissing')}
                value={title}
                maxLength={MAX_NAME_LENGTH}
                enterKeyHint="done"
                onChangeText={setTitle}
            />
            <DatePicker date={date} minDate={today.format(DATE_FORMAT)} onChange={setDate} />
            {countdown && (
                <Button variant="destructive" label={getText('calendar.countdowns.delete')} onPress={deleteCountdown} />
            )}
        </Sheet>
    );
}
