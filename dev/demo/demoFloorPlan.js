import groundFloorImage from './floorPlan/groundFloor.png';

const PIN_POSITIONS = {
    'living-floor-lamp': [23.5, 14.5],
    'living-tv-strip': [34, 16.5],
    'living-ceiling': [31, 30],
    'living-blind': [17, 24],
    'patio-door-contact': [46, 16.5],
    'living-thermostat': [41, 38.5],
    'kitchen-counter': [60, 20],
    'kitchen-pendant': [64.5, 33.5],
    'bathroom-radiator': [80, 33.5],
    'bedroom-lamp': [15, 43.5],
    'office-desk-lamp': [52, 48],
    'hall-light': [63, 58.5],
    'front-door-lock': [59.5, 74.5],
    'porch-light': [56, 85.5],
    'garage-door': [79.5, 83],
};

export const demoFloorPlan = {
    id: 'ground-floor',
    name: 'Ground floor',
    imagePath: 'images/ground-floor.png',
    aspectRatio: groundFloorImage.width / groundFloorImage.height,
    pins: Object.entries(PIN_POSITIONS).map(([accessoryId, [xPct, yPct]]) => ({ accessoryId, xPct, yPct })),
};

export const bundledFiles = { [demoFloorPlan.imagePath]: groundFloorImage.uri };
