import { processColor, StyleSheet } from 'react-native';

import { matchesType } from '../../../support/swiftBridge';
import { readSwiftDefinition } from '../../../support/swiftDefinition';

/** Expo names the host component of a module's only view after the module, and otherwise after both. */
const NATIVE_VIEWS = ['home', 'music', 'network-camera'].map(readSwiftDefinition).flatMap((definition) =>
    Object.entries(definition.views).map(([viewName, { props }], _, views) => ({
        type: `ViewManagerAdapter_${definition.name}${views.length > 1 ? `_${viewName}` : ''}`,
        propTypes: props,
        definition,
    })),
);

const listChildren = (node) => node.children ?? [];
const listDescendants = (node) => listChildren(node).flatMap((child) => [child, ...listDescendants(child)]);
const listStyleEntries = ({ props }) => Object.entries(StyleSheet.flatten(props.style) ?? {});
const isNotFinite = (value) => typeof value === 'number' && !Number.isFinite(value);

/** What a browser tolerates and iOS does not, each with the test that finds it in a host element. */
const CHECKS = {
    'has text outside a Text': (node) =>
        node.type !== 'Text' && listChildren(node).some((child) => typeof child === 'string'),
    'has path data that makes the native parser throw': ({ props }) => /NaN|Infinity|undefined/.test(props.d ?? ''),
    'has a style number that is not finite': (node) => listStyleEntries(node).some(([, value]) => isNotFinite(value)),
    'has a colour that React Native cannot parse': (node) =>
        listStyleEntries(node).some(
            ([key, value]) => /color$/i.test(key) && typeof value === 'string' && processColor(value) === undefined,
        ),
    'is accessible, which hides the control inside it from VoiceOver': (node) =>
        node.props.accessible && listDescendants(node).some(({ props }) => props?.accessible && props.onClick),
    'has a role that VoiceOver skips without `accessible`': ({ type, props }) =>
        type === 'View' && ['button', 'img', 'progressbar', 'slider'].includes(props.role) && !props.accessible,
    'has a prop of another type than Swift declares': ({ type, props }) => {
        const { propTypes = {}, definition } = NATIVE_VIEWS.find((view) => view.type === type) ?? {};
        return Object.entries(propTypes).some(([name, propType]) => !matchesType(props[name], propType, definition));
    },
};

/** Lists the problems in `tree`, the JSON of a rendered app. */
export function listIosProblems(tree) {
    return listDescendants({ children: [tree ?? []].flat() })
        .filter((node) => typeof node !== 'string')
        .flatMap((node) => {
            const name = node.props.accessibilityLabel ?? node.props['aria-label'] ?? node.props.testID ?? '';
            const problems = Object.keys(CHECKS).filter((problem) => CHECKS[problem](node));
            return problems.map((problem) => `${node.type} "${name}" ${problem}`);
        });
}
