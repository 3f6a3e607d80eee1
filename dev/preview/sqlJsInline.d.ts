/** The build of sql.js that embeds its WebAssembly binary. */
declare module 'sql.js/dist/sql-wasm-inline.js' {
  export {default} from 'sql.js';
}
