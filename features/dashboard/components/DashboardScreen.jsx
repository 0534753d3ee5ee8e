import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Background from '../../../components/screen/Background';
import useFormFactor from '../../../hooks/useFormFactor';
import { findLayout } from '../../../stores/configQueries';
import { useConfigStore } from '../../../stores/configStore';
import { setPageCount } from '../../../stores/pageStore';
import EditToolbar from '../editing/components/EditToolbar';
import { useEditStore } from '../editing/editStore';
import { GRID_MARGINS } from '../layout/geometry';
import DashboardHeader from './DashboardHeader';
import EmptyDashboard from './EmptyDashboard';
import { PAGE_DOTS_HEIGHT } from './PageDots';
import TileGrid from './TileGrid';

const HEADER_HEIGHT = 56;

export default function DashboardScreen() {
    const formFactor = useFormFactor();
    const { width, height } = useWindowDimensions();
    const insets = useSafeAreaInsets();
    const savedLayout = useConfigStore((config) => findLayout(config, formFactor));
    const draft = useEditStore((state) => (state.draft?.id === savedLayout.id ? state.draft : null));
    const layout = draft ?? savedLayout;
    const pageCount = layout.pages.length;
    const isPhone = formFactor === 'phone';
    const isEmpty = !draft && layout.pages.every(({ tiles }) => tiles.length === 0);
    const top = insets.top + HEADER_HEIGHT;
    const footerHeight = isPhone ? 0 : PAGE_DOTS_HEIGHT + insets.bottom / 2;
    const viewport = { top, width, height: height - top - footerHeight };

    useEffect(() => setPageCount(pageCount), [pageCount]);

    return (
        <View style={[styles.screen, { paddingTop: insets.top }]}>
            <Background />
            <View style={[styles.header, { paddingHorizontal: GRID_MARGINS[formFactor] }]}>
                {draft ? <EditToolbar isPhone={isPhone} /> : <DashboardHeader layout={savedLayout} isPhone={isPhone} />}
            </View>
            {isEmpty ? (
                <EmptyDashboard layout={layout} />
            ) : (
                <TileGrid
                    key={formFactor}
                    layout={layout}
                    formFactor={formFactor}
                    viewport={viewport}
                    isEditing={Boolean(draft)}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1, overflow: 'hidden' },
    header: { height: HEADER_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: 8 },
});
