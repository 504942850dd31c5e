// Of the library's builds, only this one runs on Hermes.
export { default as writeXlsxFile } from 'write-excel-file/universal-single-thread';
