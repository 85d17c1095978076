import { createServer, type Server } from "node:http";
import sirv from "sirv";

/** Serves a folder as plain static files, on this computer only. Port 0 takes a free one. */
export function serve(folder: string, port: number): Promise<Server> {
  const server = createServer(sirv(folder, { dev: true }));
  return new Promise((resolve) =>
    server.listen(port, "127.0.0.1", () => resolve(server)),
  );
}
