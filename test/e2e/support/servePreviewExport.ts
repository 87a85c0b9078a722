import {startPreviewExport} from './previewExport';

void startPreviewExport();
