// This build compresses in a worker, which leaves the page free meanwhile.
export { default as writeXlsxFile } from 'write-excel-file/universal';
