import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import useFormFactor from '../../hooks/useFormFactor';

/** Ten and five columns, each slightly narrower so that rounding never wraps the last one. */
const CELL_WIDTHS = { tablet: '9.99%', phone: '19.99%' };

/** A radio group of round buttons in even columns. `label` names the group. */
export default function ChoiceGrid({ label, children }) {
    const width = CELL_WIDTHS[useFormFactor()];

    return (
        <View role="radiogroup" aria-label={label} style={styles.grid}>
            {Children.map(children, (child) => child && <View style={[styles.cell, { width }]}>{child}</View>)}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 10 },
    cell: { minWidth: 50, alignItems: 'center' },
});
