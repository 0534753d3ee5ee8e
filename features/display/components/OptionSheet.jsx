import ListRow from '../../../components/list/ListRow';
import ListSection from '../../../components/list/ListSection';
import Sheet from '../../../components/overlay/Sheet';

/** Chooses one of `options`, each `{ value, title, subtitle }`, and closes. */
export default function OptionSheet({ title, footer, options, value, onChange, onClose }) {
    function selectOption(option) {
        onChange(option.value);
        onClose();
    }

    return (
        <Sheet title={title} onClose={onClose}>
            <ListSection footer={footer}>
                {options.map((option) => (
                    <ListRow
                        key={String(option.value)}
                        title={option.title}
                        subtitle={option.subtitle}
                        isSelected={option.value === value}
                        onPress={() => selectOption(option)}
                    />
                ))}
            </ListSection>
        </Sheet>
    );
}
