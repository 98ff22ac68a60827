import { Platform } from 'react-native';
import { z } from 'zod';

// Zod compiles schemas with `new Function`, which the browser app's content security policy
// forbids. It reads this option when a schema is defined, so this module must load before any.
z.config({ jitless: Platform.OS === 'web' });
