import '@expo/metro-runtime';
import { createBackoffice } from '@lepta/backoffice/src/Backoffice';
import { connectFirebase } from '@lepta/client';
import { registerRootComponent } from 'expo';
import { browserLocalPersistence } from 'firebase/auth';
import { joinLocalStack } from '../stack/client';

const stack = joinLocalStack('backoffice');
const firebase = connectFirebase(stack.firebaseOptions, browserLocalPersistence);
stack.connectEmulators(firebase);

registerRootComponent(createBackoffice({ firebase, clock: stack.clock }));
