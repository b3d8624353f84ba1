import {config} from 'zod/v4/core';

// zod would try `eval` as each schema is made, which the page's policy forbids.
config({jitless: true});
