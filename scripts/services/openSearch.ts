import fs from 'node:fs';
import path from 'node:path';
import { install } from './install';
import { freePort, LOOPBACK } from './ports';
import { Sandbox } from './Sandbox';
import { expectOk, type Service, startService } from './service';

const homeIn = (prefix: string): string => path.join(prefix, 'libexec/opensearch');

export function installOpenSearch(): string {
  const prefix = install(['opensearch=3', 'openjdk=21']);
  // The package lacks this folder, and OpenSearch does not start without it.
  const plugins = path.join(homeIn(prefix), 'plugins');
  if (fs.mkdirSync(plugins, { recursive: true })) fs.chmodSync(plugins, 0o755);
  return prefix;
}

/** Unless it is timed, Java leaves out its optimising compiler, which costs a short run more than it saves. */
export async function startOpenSearch({ heapMb = 768, isTimed = false } = {}): Promise<Service> {
  const prefix = installOpenSearch();
  const [port, transportPort] = [await freePort(), await freePort()];
  const url = `http://${LOOPBACK}:${port}`;
  const sandbox = new Sandbox('KILL');
  const shipped = (name: string): string => fs.readFileSync(path.join(homeIn(prefix), 'config', name), 'utf8');
  // As shipped, Java writes its logs and dumps into the installation.
  sandbox.write('jvm.options', shipped('jvm.options').replace(/^.*(logs\/|HeapDump).*$/gm, ''));
  sandbox.write('log4j2.properties', shipped('log4j2.properties'));
  sandbox.write(
    'opensearch.yml',
    JSON.stringify({
      'discovery.type': 'single-node',
      'network.host': LOOPBACK,
      'http.port': port,
      'transport.port': transportPort,
      'path.data': path.join(sandbox.folder, 'data'),
      'path.logs': path.join(sandbox.folder, 'logs'),
      // It would make its indexes read-only on a disk that is nearly full.
      'cluster.routing.allocation.disk.threshold_enabled': false,
    }),
  );
  return startService(sandbox, {
    name: 'OpenSearch',
    env: { BONSAI_URL: url },
    serve: {
      program: path.join(homeIn(prefix), 'bin/opensearch'),
      args: [],
      env: {
        OPENSEARCH_JAVA_HOME: path.join(prefix, 'lib/jvm'),
        OPENSEARCH_PATH_CONF: sandbox.folder,
        OPENSEARCH_TMPDIR: sandbox.folder,
        OPENSEARCH_JAVA_OPTS: `-Xms${heapMb}m -Xmx${heapMb}m -XX:-UsePerfData${isTimed ? '' : ' -XX:TieredStopAtLevel=1'}`,
      },
    },
    probe: () => expectOk(`${url}/_cluster/health?wait_for_status=yellow&timeout=5s`),
  });
}
