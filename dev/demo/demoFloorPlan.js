import groundFloorImage from './floorPlan/groundFloor.png';

const PIN_POSITIONS = {
    'living-floor-lamp': [23.5, 13],
    'living-tv-strip': [34, 15],
    'living-ceiling': [31, 29],
    'living-blind': [17, 23],
    'patio-door-contact': [46, 15],
    'living-thermostat': [41, 38],
    'kitchen-counter': [60, 19],
    'kitchen-pendant': [64.5, 33],
    'bathroom-radiator': [80, 33],
    'bedroom-lamp': [15, 43],
    'office-desk-lamp': [52, 48],
    'hall-light': [63, 59],
    'front-door-lock': [59.5, 75.5],
    'porch-light': [56, 87],
    'garage-door': [79.5, 84.5],
};

export const demoFloorPlan = {
    id: 'ground-floor',
    name: 'Ground floor',
    imagePath: 'images/ground-floor.png',
    aspectRatio: groundFloorImage.width / groundFloorImage.height,
    pins: Object.entries(PIN_POSITIONS).map(([accessoryId, [xPct, yPct]]) => ({ accessoryId, xPct, yPct })),
};

export const bundledFiles = { [demoFloorPlan.imagePath]: groundFloorImage.uri };
