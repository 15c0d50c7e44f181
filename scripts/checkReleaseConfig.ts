// Gradle and Xcode run this before a release build.
import { parseEnv } from 'node:util';
import { findReleaseConfigErrors } from './findReleaseConfigErrors';
import { readTextFile, reportErrors } from './repository';

// react-native-config selects its file by the same variable.
const environmentFilePath = process.env.ENVFILE || '.env';

reportErrors(findReleaseConfigErrors({ ...parseEnv(readTextFile(environmentFilePath)) }));
