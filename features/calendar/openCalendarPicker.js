import { openOverlay } from '../../stores/overlayStore';
import { createLazyComponent } from '../../utils/lazyComponent';

const CalendarPickerSheet = createLazyComponent(() => import('./components/CalendarPickerSheet'));

export function openCalendarPicker() {
    return openOverlay(CalendarPickerSheet);
}
