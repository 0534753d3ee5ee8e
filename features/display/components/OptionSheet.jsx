import ListRow from '../../../components/ListRow';
import ListSection from '../../../components/ListSection';
import Sheet from '../../../components/Sheet';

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
