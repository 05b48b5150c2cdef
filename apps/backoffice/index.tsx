import { connectFirebase, firebaseSettings } from '@lepta/client';
import { registerRootComponent } from 'expo';
import { browserLocalPersistence } from 'firebase/auth';
import { createBackoffice } from './src/Backoffice';

const firebase = connectFirebase(firebaseSettings(), browserLocalPersistence);

registerRootComponent(createBackoffice({ firebase, clock: Date.now }));
