import { createS3Storage } from '../../functions/src/media/s3Storage';
import { describeObjectStorage } from '../support/objectStorageContract';
import { startS3Server } from './s3Server';

describeObjectStorage('S3 storage', createS3Storage(await startS3Server()));
