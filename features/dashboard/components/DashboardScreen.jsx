import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Background from '../../../components/Background';
import useFormFactor from '../../../hooks/useFormFactor';
import { findLayout } from '../../../stores/configQueries';
import { useConfigStore } from '../../../stores/configStore';
import { setPageCount } from '../../../stores/pageStore';
import { computeGeometry, GRID_MARGINS } from '../layout/geometry';
import DashboardHeader from './DashboardHeader';
import PagedGrid from './PagedGrid';
import { PAGE_DOTS_HEIGHT } from './PageDots';
import ScrollingGrid from './ScrollingGrid';

const HEADER_HEIGHT = 50;

export default function DashboardScreen() {
    const formFactor = useFormFactor();
    const { width, height } = useWindowDimensions();
    const insets = useSafeAreaInsets();
    const layout = useConfigStore((config) => findLayout(config, formFactor));
    const pageCount = layout.pages.length;
    const isPhone = formFactor === 'phone';
    const footerHeight = isPhone ? 0 : PAGE_DOTS_HEIGHT + insets.bottom / 2;
    const viewport = { width, height: height - insets.top - HEADER_HEIGHT - footerHeight };
    const Grid = isPhone ? ScrollingGrid : PagedGrid;

    useEffect(() => setPageCount(pageCount), [pageCount]);

    return (
        <View style={[styles.screen, { paddingTop: insets.top }]}>
            <Background />
            <View style={[styles.header, { paddingHorizontal: GRID_MARGINS[formFactor] }]}>
                <DashboardHeader />
            </View>
            <Grid geometry={computeGeometry({ layout, formFactor, viewport })} />
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
    header: { height: HEADER_HEIGHT, paddingTop: 6, flexDirection: 'row', alignItems: 'center', gap: 8 },
});
