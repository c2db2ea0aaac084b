import { randomUUID } from 'node:crypto';
import { AwsClient } from 'aws4fetch';
import { install } from './install';
import { freePort, LOOPBACK } from './ports';
import { Sandbox } from './Sandbox';
import { expectOk, type Service, startService } from './service';

export function installSeaweed(): string {
  return install(['seaweedfs=4']);
}

/** An S3 server with one bucket. */
export async function startSeaweed(): Promise<Service> {
  const prefix = installSeaweed();
  const ports: Record<string, number> = {};
  const sockets: string[] = [];
  for (const part of ['master', 'volume', 'filer', 's3']) {
    const [port, grpcPort] = [await freePort(), await freePort()];
    Object.assign(ports, { [`${part}.port`]: port, [`${part}.port.grpc`]: grpcPort });
    sockets.push(`/tmp/seaweedfs-${part}-${port}.sock`, `/tmp/seaweedfs-${part}-grpc-${grpcPort}.sock`);
  }
  const url = `http://${LOOPBACK}:${ports['s3.port']}/photos`;
  const keys = { accessKeyId: 'tests', secretAccessKey: randomUUID() };
  const client = new AwsClient({ ...keys, service: 's3', region: 'us-east-1' });
  const call = async (method: string, address: string, body?: string): Promise<void> =>
    expectOk(await client.sign(address, { method, body }));
  const settings = {
    ...ports,
    dir: '.',
    ip: LOOPBACK,
    'ip.bind': LOOPBACK,
    s3: true,
    's3.port.iceberg': 0,
    'master.telemetry': false,
    'master.volumeSizeLimitMB': 256,
    'volume.max': 100,
    'volume.minFreeSpace': '100MiB',
  };
  return startService(new Sandbox('KILL', sockets), {
    name: 'SeaweedFS',
    env: { S3_URL: url, S3_ACCESS_KEY_ID: keys.accessKeyId, S3_SECRET_ACCESS_KEY: keys.secretAccessKey },
    serve: {
      program: `${prefix}/bin/weed`,
      args: ['server', ...Object.entries(settings).map(([name, value]) => `-${name}=${value}`)],
      env: { AWS_ACCESS_KEY_ID: keys.accessKeyId, AWS_SECRET_ACCESS_KEY: keys.secretAccessKey },
    },
    async probe() {
      await call('HEAD', url).catch(() => call('PUT', url));
      // It answers before it has anywhere to put an object.
      await call('PUT', `${url}/probe`, 'probe');
      await call('DELETE', `${url}/probe`);
    },
  });
}
