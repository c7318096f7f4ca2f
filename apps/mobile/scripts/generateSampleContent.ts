import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { readContentDirectory, SAMPLE_DIRECTORY } from './readContentDirectory';

const outputPath = path.join(__dirname, '../dev/server/sampleContent.gen.json');

writeFileSync(outputPath, JSON.stringify(readContentDirectory(SAMPLE_DIRECTORY)));
