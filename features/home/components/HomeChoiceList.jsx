import ListRow from '../../../components/list/ListRow';
import ListSection from '../../../components/list/ListSection';
import { updateSettings } from '../../../stores/configStore';
import { useHomeStore } from '../../../stores/homeStore';

/** Chooses which of the account's homes the panel shows. */
export default function HomeChoiceList({ footer }) {
    const homes = useHomeStore((state) => state.homes);
    const homeId = useHomeStore((state) => state.homeId);

    return (
        <ListSection footer={footer}>
            {homes.map(({ id, name }) => (
                <ListRow
                    key={id}
                    icon="home-variant"
                    title={name}
                    isSelected={id === homeId}
                    onPress={() => updateSettings({ homeId: id })}
                />
            ))}
        </ListSection>
    );
}
