/** What Premium unlocks, with the icon of each on the Paywall. */
export const PREMIUM_FEATURES = {
    limits: 'infinity',
    floorPlan: 'floor-plan',
    lightColor: 'palette',
    music: 'music',
    timelapse: 'timelapse',
    separateLayouts: 'tablet-cellphone',
    shortcuts: 'layers-triple',
    fileBackup: 'file-export',
};
