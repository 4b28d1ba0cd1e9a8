import {ExportPdfSheet} from '../export_pdf_sheet';

export default {exportPdf: ExportPdfSheet};
