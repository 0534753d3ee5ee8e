/** The cameras of the scene, by output file. `fieldOfView` is horizontal, in degrees. */
export const VIEWS = {
    'porch.h264': {
        position: [-0.9, 2.15, 0.2],
        target: [2.2, 0.6, 5.2],
        fieldOfView: 92,
        sunDirection: [-0.75, 0.5, 0.4],
        exposure: 1,
    },
    'drive.h264': {
        position: [11.2, 2.5, 11.2],
        target: [7.6, 1.7, 0],
        fieldOfView: 80,
        sunDirection: [0.55, 0.45, 0.7],
        exposure: 0.72,
    },
    'garden.jpg': {
        position: [0, 2.3, -8.4],
        target: [0, 1, -18],
        fieldOfView: 78,
        sunDirection: [-0.85, 0.45, 0.15],
        exposure: 0.9,
    },
    'door.jpg': {
        position: [0.75, 1.75, 2.75],
        target: [-0.35, 1.45, 0],
        fieldOfView: 88,
        sunDirection: [0.6, 0.3, 0.7],
        exposure: 0.8,
    },
};
