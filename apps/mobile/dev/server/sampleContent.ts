import type { Content } from './content';

// `npm run generate:sample` writes this file from apps/server/dev/sample_content.
export const sampleContent: Content = require('./sampleContent.gen.json');
