import { describeObjectStorage } from '../../tests/support/objectStorageContract';
import { startServedStorage } from '../../tests/support/servedStorage';

describeObjectStorage('directory storage', await startServedStorage());
