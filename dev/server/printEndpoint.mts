/** Takes a POST with a `PdfRequest` as JSON, and responds with the PDF. */
export const PRINT_ENDPOINT = '/__print';
