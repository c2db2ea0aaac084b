import fs from 'node:fs';
import { permissionPrompts } from './permissionPrompts';

fs.writeFileSync('ios/GameClassifieds/InfoPlist.xcstrings', `${JSON.stringify(permissionPrompts(), null, 2)}\n`);
