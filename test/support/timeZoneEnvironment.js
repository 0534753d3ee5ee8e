const { TestEnvironment } = require('jest-environment-node');

/** Adds the global `setTimeZone(name)`. A test cannot set TZ itself, because Jest gives it a copy of `process.env`. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
    async setup() {
        await super.setup();
        this.originalTimeZone = process.env.TZ;
        this.global.setTimeZone = (name) => {
            process.env.TZ = name;
        };
    }

    async teardown() {
        if (this.originalTimeZone === undefined) {
            delete process.env.TZ;
        } else {
            process.env.TZ = this.originalTimeZone;
        }
        await super.teardown();
    }
};
