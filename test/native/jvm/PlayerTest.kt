package app.tactwell.clickengine

import java.lang.reflect.InvocationTargetException
import kotlin.system.exitProcess

private annotation class Test

private const val HEARD_UPTIME_INDEX = 4

private val NO_RESOURCES = emptyList<String>()

internal class PlayerTest(private val state: DoubleArray) {
    private val host = FakePlayerHost()
    private val player = Player(host)

    @Test
    fun `start acquires the output and the session`() {
        player.start(state)
        assertEquals(listOf("output", "session", "timer"), host.heldResources)
    }

    @Test
    fun `stop releases the session and keep-awake immediately`() {
        startWithKeepAwake()
        player.sendSignal(Signal.STOP)
        assertEquals(listOf("output", "timer"), host.heldResources)
    }

    @Test
    fun `the idle output closes after 30 seconds`() {
        player.start(state)
        player.sendSignal(Signal.STOP)
        host.advanceClock(30_000)
        assertEquals(NO_RESOURCES, host.heldResources)
    }

    @Test
    fun `the idle output closes early in the background`() {
        player.start(state)
        player.sendSignal(Signal.STOP)
        player.sendSignal(Signal.APP_BACKGROUND)
        host.advanceClock(1000)
        assertEquals(NO_RESOURCES, host.heldResources)
    }

    @Test
    fun `an interruption releases every resource`() {
        startWithKeepAwake()
        player.sendSignal(Signal.INTERRUPTED)
        assertEquals(NO_RESOURCES, host.heldResources)
    }

    @Test
    fun `start works after an interruption`() {
        player.start(state)
        player.sendSignal(Signal.INTERRUPTED)
        player.start(state)
        assertEquals(listOf("output", "session", "timer"), host.heldResources)
    }

    @Test
    fun `a failed open rejects start and leaks no resource`() {
        host.canOpenOutput = false
        assertFails("no device") { player.start(state) }
        assertEquals(NO_RESOURCES, host.heldResources)
    }

    @Test
    fun `a refused session rejects start and leaks no resource`() {
        host.canBeginSession = false
        assertFails("session refused") { player.start(state) }
        assertEquals(NO_RESOURCES, host.heldResources)
    }

    @Test
    fun `an invalid state rejects start and leaks no resource`() {
        assertFails("length") { player.start(DoubleArray(0)) }
        assertEquals(NO_RESOURCES, host.heldResources)
    }

    @Test
    fun `an invalid state rejects update and playback continues`() {
        player.start(state)
        assertFails("runId is nan") { player.update(DoubleArray(state.size) { Double.NaN }) }
        assertEquals(true, player.isPlaying)
    }

    @Test
    fun `a disconnected output is replaced while playing`() {
        player.start(state)
        host.outputs.single().isDisconnected = true
        host.advanceClock(300)
        assertEquals(listOf(false, true), host.outputs.map(FakeOutput::isOpen))
    }

    @Test
    fun `start is rejected if a disconnected idle output cannot be replaced`() {
        player.start(state)
        player.sendSignal(Signal.STOP)
        host.outputs.single().isDisconnected = true
        host.canOpenOutput = false
        assertFails("no device") { player.start(state) }
    }

    @Test
    fun `a failed start never enables keep-awake`() {
        host.canOpenOutput = false
        assertFails("no device") { startWithKeepAwake() }
        assertEquals(emptyList(), host.keepAwakeCalls)
    }

    @Test
    fun `a request that arrives after playback ended does not enable keep-awake`() {
        player.start(state)
        player.sendSignal(Signal.STOP)
        player.requestKeepAwake(true)
        assertEquals(emptyList(), host.keepAwakeCalls)
    }

    @Test
    fun `a quick stop and start enables keep-awake again`() {
        startWithKeepAwake()
        player.sendSignal(Signal.STOP)
        player.start(state)
        assertEquals(listOf(true, false, true), host.keepAwakeCalls)
    }

    @Test
    fun `keep-awake follows the request while playing`() {
        player.start(state)
        player.requestKeepAwake(true)
        player.requestKeepAwake(false)
        assertEquals(listOf(true, false), host.keepAwakeCalls)
    }

    @Test
    fun `destroy releases every resource while playing`() {
        startWithKeepAwake()
        player.destroy()
        assertEquals(NO_RESOURCES, host.heldResources)
    }

    @Test
    fun `destroy closes an idle output`() {
        player.start(state)
        player.sendSignal(Signal.STOP)
        player.destroy()
        assertEquals(NO_RESOURCES, host.heldResources)
    }

    @Test
    fun `a start with no other audio takes audio focus`() {
        player.start(state)
        assertEquals(true, host.hasAudioFocus)
    }

    @Test
    fun `a start beside another app takes no audio focus`() {
        startBesideMusic()
        assertEquals(false, host.hasAudioFocus)
    }

    @Test
    fun `the idle output does not count as another app`() {
        player.start(state)
        player.sendSignal(Signal.STOP)
        player.start(state)
        assertEquals(true, host.hasAudioFocus)
    }

    @Test
    fun `music that began beside the idle output keeps its audio focus`() {
        player.start(state)
        player.sendSignal(Signal.STOP)
        startBesideMusic()
        assertEquals(false, host.hasAudioFocus)
    }

    @Test
    fun `a ringing, answered or VoIP call ends a mixing run`() {
        for (mode in listOf(AudioMode.RINGTONE, AudioMode.IN_CALL, AudioMode.OTHER)) {
            startBesideMusic()
            host.audioMode = mode
            host.advanceClock(300)
            host.audioMode = AudioMode.NORMAL
            host.advanceClock(1000)
            assertEquals(NO_RESOURCES, host.heldResources)
        }
    }

    @Test
    fun `start is rejected during a phone call`() {
        for (mode in listOf(AudioMode.RINGTONE, AudioMode.IN_CALL)) {
            host.audioMode = mode
            assertFails("$mode") { startBesideMusic() }
        }
    }

    @Test
    fun `a mode that a VoIP app left set does not prevent playback`() {
        host.audioMode = AudioMode.OTHER
        player.start(state)
        host.advanceClock(1000)
        assertEquals(true, player.isPlaying)
    }

    @Test
    fun `the buffer starts at four bursts or 20 ms, whichever is more`() {
        for (burstFrames in listOf(96, 960)) {
            host.burstFrames = burstFrames
            player.start(state)
            player.sendSignal(Signal.INTERRUPTED)
        }
        assertEquals(listOf(960, 3840), host.outputs.map(FakeOutput::bufferFrames))
    }

    @Test
    fun `an underrun adds one burst to the buffer`() {
        player.start(state)
        host.outputs.single().underrunCount = 1
        host.advanceClock(1000)
        assertEquals(960 + 96, host.outputs.single().bufferFrames)
    }

    @Test
    fun `the beat after an underrun is heard at its original time`() {
        player.start(state)
        host.advanceClock(300)
        host.eventValues.clear()
        host.uptimeMs += 40
        host.outputs.single().underrunCount = 1
        host.advanceClock(400)
        assertEquals(600.0, host.eventValues[HEARD_UPTIME_INDEX])
    }

    @Test
    fun `a failed reopen logs its cause`() {
        player.start(state)
        host.canOpenOutput = false
        host.outputs.single().isDisconnected = true
        host.advanceClock(100)
        assertEquals(listOf<String?>("no device"), host.loggedCauses)
    }

    private fun startBesideMusic() {
        host.otherStreamCount = 1
        player.start(state)
    }

    private fun startWithKeepAwake() {
        player.requestKeepAwake(true)
        player.start(state)
    }
}

private fun <T> assertEquals(expected: T, actual: T) {
    check(actual == expected) { "expected $expected, got $actual" }
}

private fun assertFails(expectedText: String, action: () -> Unit) {
    val error = runCatching(action).exceptionOrNull()
    check(expectedText in error?.message.orEmpty()) { "expected \"$expectedText\", got $error" }
}

/** Runs each test on a new player. The argument is a valid encoded state. */
fun main(arguments: Array<String>) {
    val state = parseValues(arguments.single())
    val tests = PlayerTest::class.java.methods.filter { it.isAnnotationPresent(Test::class.java) }
    var failureCount = 0
    for (test in tests) {
        try {
            test.invoke(PlayerTest(state))
        } catch (error: InvocationTargetException) {
            failureCount += 1
            System.err.println("FAILED ${test.name}: ${error.targetException}")
        }
    }
    println("${tests.size - failureCount} of ${tests.size} player tests passed")
    if (failureCount > 0 || tests.isEmpty()) exitProcess(1)
}
